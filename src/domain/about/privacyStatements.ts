/** The text of the Privacy page: what stays on the device, and each party that receives a request. */
export interface Statement {
  title: string;
  text: string;
}

export const LOCAL_DATA_STATEMENTS: Statement[] = [
  {
    title: 'Your notes, photos and favorites',
    text: 'They are left out of iCloud and Google backups. They leave the phone only when you back up, export or share them, or copy everything straight to a new Android phone.',
  },
  {
    title: 'Your position',
    text: 'It is read only when you tap something that needs it. Nearby parks and animals are worked out on the phone. Photos are stored without the position that a camera writes into them.',
  },
  {
    title: 'Threatened species',
    text: 'Exports and shared notes leave out the positions of vulnerable, endangered and critically endangered species, unless you include them. A backup keeps every position.',
  },
];

export const RECIPIENT_STATEMENTS: Statement[] = [
  {
    title: 'Pugmark’s server, when you scan a photo',
    text: 'It gets the framed part of the photo, with no metadata, and whether it shows a print or an animal. The photo is not kept.',
  },
  {
    title: 'Pugmark’s server and media storage',
    text: 'The app asks at launch whether there is a newer guide, and downloads the pictures and PDFs that it shows you. Those requests reveal which animals, parks and guides you look at.',
  },
  {
    title: 'Mapbox, when a page shows a map',
    text: 'It sees the area in view, which on Nearby parks is the region around you. Its telemetry is switched off, but its software still counts users by sending an identifier, the phone’s model and its system version.',
  },
  {
    title: 'Open-Meteo, when you open a park',
    text: 'It gets the park’s position, never yours, and may keep its logs for 90 days.',
  },
  {
    title: 'Xeno-canto, when you open an animal',
    text: 'It gets the animal’s scientific name, and sees which recordings you play.',
  },
  {
    title: 'YouTube, when you tap a video',
    text: 'Google sees which video you play, and its player collects data under Google’s own terms. Nothing is sent to it before you tap.',
  },
];
