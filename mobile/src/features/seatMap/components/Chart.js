import { memo, useMemo } from 'react';
import { G, Path, Svg, Text, parse } from 'react-native-svg';
import { useServices } from '../../../services/ServicesContext';
import { useTheme } from '../../../theme';
import { measureLabels, shortPrice, sizeToFit } from '../mapLabels';

function useSectionTap(section, onPress) {
  const { shapeTap } = useServices();
  return onPress && shapeTap(() => onPress(section));
}

const SectionShape = memo(function SectionShape({ section, fill, onPress }) {
  const tap = useSectionTap(section, onPress);
  return <Path testID={`section-${section.label}`} d={section.pathData} fill={fill} {...tap} />;
});

const SectionLettering = memo(function SectionLettering({
  section,
  cents,
  selected,
  fontSize,
  room,
  onPress,
}) {
  const { colors, fonts } = useTheme();
  const tap = useSectionTap(section, onPress);
  const ink = selected ? colors.onAccent : cents ? colors.text : colors.textSecondary;

  const line = (text, { baseline, size = 1, bold }) => (
    <Text
      x={section.labelX}
      y={section.labelY + baseline * fontSize}
      fill={ink}
      fontFamily={bold ? fonts.bold : fonts.medium}
      fontSize={sizeToFit(text, fontSize * size, room)}
    >
      {text}
    </Text>
  );

  return (
    <G {...tap}>
      {line(section.label, cents ? { baseline: -0.22, size: 0.82 } : { baseline: 0.35, bold: selected })}
      {cents ? line(shortPrice(cents), { baseline: 0.76, bold: true }) : null}
    </G>
  );
});

/** The drawing alone. Lettering goes over every shape, so that a neighbor never covers it. */
export const Chart = memo(function Chart({ venue, prices, selected, onPress }) {
  const { colors, fonts } = useTheme();
  const scenery = useMemo(() => parse(venue.chartSvg).children, [venue.chartSvg]);
  const { fontSize, rooms } = useMemo(() => measureLabels(venue), [venue]);
  const aisle = fontSize / 6;

  function fillOf(section) {
    if (section === selected) return colors.mapChosen;
    return prices?.[section.id] ? colors.mapListed : colors.mapEmpty;
  }

  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${venue.width} ${venue.height}`}>
      <G fill={colors.textSecondary} fontFamily={fonts.semiBold}>
        {scenery}
      </G>
      <G stroke={colors.card} strokeWidth={aisle} strokeLinejoin="round">
        {venue.sections.map((section) => (
          <SectionShape key={section.id} section={section} fill={fillOf(section)} onPress={onPress} />
        ))}
        {selected && <Path d={selected.pathData} fill="none" stroke={colors.text} />}
      </G>
      <G textAnchor="middle">
        {venue.sections.map((section, index) => (
          <SectionLettering
            key={section.id}
            section={section}
            cents={prices?.[section.id]?.lowest.eachCents}
            selected={section === selected}
            fontSize={fontSize}
            room={rooms[index]}
            onPress={onPress}
          />
        ))}
      </G>
    </Svg>
  );
});
