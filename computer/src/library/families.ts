import { addTo, groupBy } from '@photo-cleaner/core/work/collections';
import type { NamedFile } from './diskFile';
import { familyNameOf, isSidecarKind } from './fileNames';
import { plainSidecarName, sidecarNamesOf } from './sidecarNames';

export interface SidecarClaim {
  file: NamedFile;
  /** The paths of all pictures and videos that its name fits, in any family. */
  describes: string[];
}

/** Files of one folder whose names say that they may be one photo. What they hold decides. */
export interface Family {
  media: NamedFile[];
  sidecars: SidecarClaim[];
}

export function familiesOf(files: readonly NamedFile[]): Family[] {
  const media: NamedFile[] = [];
  const sidecarsByName = new Map<string, SidecarClaim[]>();
  for (const file of files) {
    if (isSidecarKind(file.kind)) addTo(sidecarsByName, plainSidecarName(file.name), { file, describes: [] });
    else media.push(file);
  }
  const claimSidecars = ({ name, path }: NamedFile): SidecarClaim[] => {
    const claims = [...sidecarNamesOf(name)].flatMap((sidecarName) => sidecarsByName.get(sidecarName) ?? []);
    for (const claim of claims) claim.describes.push(path);
    return claims;
  };
  return Array.from(groupBy(media, ({ name }) => familyNameOf(name)).values(), (members) => ({
    media: members,
    sidecars: sidecarsByName.size === 0 ? [] : [...new Set(members.flatMap(claimSidecars))],
  }));
}
