export const strings = {
  opening: 'Opening your photos…',
  failed: (cause: string) => `Couldn't open those photos. ${cause}`,
} as const;
