/** Props that make a field's return key move on to the field `name` without closing the keyboard. */
export const nextField = (form, name) => ({
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => form.setFocus(name),
});
