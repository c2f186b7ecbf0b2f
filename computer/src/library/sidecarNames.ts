import { familyNameOf, folded, stemOf } from './fileNames';

const TAKEOUT_NAME_LENGTH = 46;
/** Takeout names an edit in the language of the account. */
const EDIT_ENDING =
  /-(edited|bearbeitet|modifié|editado|ha editado|modificato|bewerkt|edytowane|redigerad|編集済み)(?=(\(\d+\))?$)/;

export function isNamedAsEdit(name: string): boolean {
  return EDIT_ENDING.test(folded(stemOf(name)));
}

/** A sidecar's folded name, without whatever Takeout had room for of `.supplemental-metadata`. */
export function plainSidecarName(name: string): string {
  return folded(name).replace(/(?<=\.\w+)\.[a-z-]*(?=(\(\d+\))?\.json$)/, (ending) =>
    '.supplemental-metadata'.startsWith(ending) ? '' : ending,
  );
}

/** Every plain name that a sidecar of this picture or video may have. */
export function sidecarNamesOf(mediaName: string): Set<string> {
  const name = folded(mediaName);
  const family = familyNameOf(name);
  return new Set([
    `${name}.xmp`,
    `${stemOf(name)}.xmp`,
    `${family}.aae`,
    `${family.replace(/^img_/, 'img_o')}.aae`,
    ...takeoutNamesOf(name),
  ]);
}

function takeoutNamesOf(name: string): string[] {
  const extension = name.slice(stemOf(name).length);
  const spellings = (stem: string, counter: string): string[] =>
    [stem + extension, stem].flatMap((title) => [
      `${title}${counter}.json`,
      `${title.slice(0, TAKEOUT_NAME_LENGTH)}${counter}.json`,
    ]);
  const stem = stemOf(name).replace(EDIT_ENDING, '');
  // The sidecar of `a(1).jpg` is `a.jpg(1).json`.
  const counter = /\(\d+\)$/.exec(stem);
  return [
    `${name}.json`,
    ...spellings(stem, ''),
    ...(counter ? spellings(stem.slice(0, counter.index), counter[0]) : []),
  ];
}
