/** The props that make an SVG shape answer a tap. */
export const shapeTap = (onTap) => ({ onPress: onTap });
