// Screens beneath the top one stay in the page, hidden.
const ON_SCREEN = { visible: true };

// The app puts an invisible word joiner after the dash of a range.
const asTypeset = (text) => (typeof text === 'string' ? text.replaceAll('–', '–\u2060') : text);

export const shown = (page, text, options) => page.getByText(asTypeset(text), options).filter(ON_SCREEN);
export const field = (page, label) => page.getByLabel(label, { exact: true }).filter(ON_SCREEN);
export const listingRows = (page) => page.getByTestId('listing-row').filter(ON_SCREEN);
export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const heading = (page, name) => page.getByRole('heading', { name });
