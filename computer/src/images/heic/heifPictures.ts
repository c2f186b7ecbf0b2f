import type { HeifScope } from './libheif';

/** A `heif_image_handle`. */
export type Picture = number;

const PRIMARIES_DISPLAY_P3 = 12;

export function primaryPicture(scope: HeifScope, file: Uint8Array): Picture {
  const { lib } = scope;
  const copy = scope.allocate(file.length);
  scope.bytes(copy, file.length).set(file);
  const context = scope.own(lib._heif_context_alloc(), lib._heif_context_free);
  scope.call((error) => lib._heif_context_read_from_memory_without_copy(error, context, copy, file.length, 0));
  return scope.create(
    (error, out) => lib._heif_context_get_primary_image_handle(error, context, out),
    lib._heif_image_handle_release,
  );
}

export function thumbnailOf(scope: HeifScope, picture: Picture): Picture | null {
  const { lib } = scope;
  const id = scope.allocate(4);
  if (lib._heif_image_handle_get_list_of_thumbnail_IDs(picture, id, 1) === 0) return null;
  return scope.create(
    (error, out) => lib._heif_image_handle_get_thumbnail(error, picture, scope.word(id), out),
    lib._heif_image_handle_release,
  );
}

/** Some phones name their colours by a number, in place of a profile. */
export function isDisplayP3(scope: HeifScope, picture: Picture): boolean {
  const { lib } = scope;
  const out = scope.allocate(4);
  if (!scope.succeeds((error) => lib._heif_image_handle_get_nclx_color_profile(error, picture, out))) return false;
  return scope.word(scope.own(scope.word(out), lib._heif_nclx_color_profile_free), 1) === PRIMARIES_DISPLAY_P3;
}
