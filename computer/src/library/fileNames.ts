export type MediaKind = 'picture' | 'raw' | 'video';
export type SidecarKind = 'xmp' | 'aae' | 'json';
export type FileKind = MediaKind | SidecarKind;

const EXTENSIONS: Record<FileKind, string> = {
  // The last six can't be read, and are listed so as to be reported and to keep their sidecars.
  picture: 'jpg jpeg jpe jfif png webp avif tif tiff heic heif hif bmp gif jp2 jxl psd psb',
  raw: '3fr arw cr2 cr3 crw dcr dng erf iiq kdc mef mos mrw nef nrw orf pef raf raw rw2 rwl sr2 srf srw x3f',
  video: '3gp avi m2ts m4v mkv mov mp mp4 mpeg mpg webm wmv mts',
  xmp: 'xmp',
  aae: 'aae',
  json: 'json',
};
const KIND_BY_EXTENSION = new Map(
  Object.entries(EXTENSIONS).flatMap(([kind, list]) => list.split(' ').map((ending) => [ending, kind as FileKind])),
);

const OTHER_PROGRAMS_FOLDER =
  /\.(photoslibrary|photolibrary|migratedphotolibrary|aplibrary|lrdata|lrlibrary|lrcat-data|cocatalog|imovielibrary|fcpbundle)$/i;
const SYSTEM_FOLDER =
  /^(@eaDir|@Recycle|@Recently-Snapshot|#recycle|#snapshot|\$Recycle\.Bin|Recycler|Trash|System Volume Information|lost\+found|__MACOSX|iPhoto Library|iPod Photo Cache|node_modules|.+\.app)$/i;

export function isHidden(name: string): boolean {
  return name.startsWith('.');
}

export function isIgnoredFolder(name: string): boolean {
  return isHidden(name) || SYSTEM_FOLDER.test(name) || belongsToAnotherProgram(name);
}

export function belongsToAnotherProgram(folderName: string): boolean {
  return OTHER_PROGRAMS_FOLDER.test(folderName);
}

export function kindOf(name: string): FileKind | undefined {
  return isHidden(name) ? undefined : KIND_BY_EXTENSION.get(name.slice(stemOf(name).length + 1).toLowerCase());
}

export function isSidecarKind(kind: FileKind): kind is SidecarKind {
  return kind === 'xmp' || kind === 'aae' || kind === 'json';
}

export function stemOf(name: string): string {
  const dot = name.lastIndexOf('.');
  return dot < 0 ? name : name.slice(0, dot);
}

/** A file and its sidecar may have come through systems that spell case and accents differently. */
export function folded(name: string): string {
  return name.normalize().toLowerCase();
}

/** Equal for files that may be parts of one photo. */
export function familyNameOf(name: string): string {
  return folded(stemOf(name)).replace(/^img_e(?=\d)/, 'img_');
}

export function isAppleEdit(name: string): boolean {
  return /^img_e\d/i.test(name);
}

// A path in the library is relative to its root, with `/` on every system. The root is ''.

export function pathIn(folder: string, name: string): string {
  return folder === '' ? name : `${folder}/${name}`;
}

export function folderOf(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}

export function nameOf(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Outermost first, without the root. */
export function foldersAround(path: string): string[] {
  const folder = folderOf(path);
  return folder === '' ? [] : [...foldersAround(folder), folder];
}
