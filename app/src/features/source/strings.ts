export const strings = {
  title: 'Pick from',
  tabsLabel: 'Source',
  tabs: { album: 'Album', trip: 'Trip', range: 'Date range' },
  next: 'Next',
  allPhotos: 'All photos',
  from: 'From',
  to: 'To',
  failed: "Couldn't read your library",
  emptyLibrary: {
    phone: 'Photos that you take or save will show up here.',
    computer: 'Add photos to this folder, or drop some on this window.',
  },
  emptyRange: 'Choose other dates.',
  noTrips: 'No trips found',
  noTripsHelp: 'Trips are found from when and where photos were taken. You can choose the dates yourself.',
  chooseDates: 'Choose dates',
  limited: 'Albums need full access. You can still pick from the photos that you chose.',
} as const;
