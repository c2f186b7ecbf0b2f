/** The format is what the file's first bytes say, whatever its name. */
export interface ImageFile {
  path: string;
  format: 'heic' | 'raw' | 'standard';
}
