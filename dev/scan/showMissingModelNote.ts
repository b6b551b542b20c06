let hasBeenShown = false;

/** Explains, once for each page load, why the loose food in a chosen photo is not recognised. */
export function showMissingModelNote(): void {
  if (hasBeenShown) {
    return;
  }
  hasBeenShown = true;
  document.body.insertAdjacentHTML(
    'beforeend',
    `<dialog open class="preview-note" aria-label="Preview note">
      <form method="dialog">
        <p>This preview reads only package text. Set LABELER_MODEL_PATH to recognise food too.</p>
        <button aria-label="Dismiss note">×</button>
      </form>
    </dialog>`,
  );
}
