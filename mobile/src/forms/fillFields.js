/** Sets each field of `values`, whose keys are field paths, and clears its error. */
export function fillFields(form, values, {shouldDirty = true} = {}) {
  for (const [name, value] of Object.entries(values)) {
    form.setValue(name, value, {shouldDirty});
  }
  form.clearErrors(Object.keys(values));
}
