import { normalizeLabel } from '@beehive-seats/core/seats';
import { useController } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Row';

export function RowChoices({ control, section, onChosen }) {
  const { field } = useController({ control, name: 'row' });

  function choose(row) {
    field.onChange(row);
    onChosen();
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={NO_GROW}
    >
      <Row role="radiogroup" aria-label={`Rows of section ${section.label}`}>
        {section.rows.map((row) => (
          <Chip
            key={row}
            role="radio"
            label={`Row ${row}`}
            selected={row === normalizeLabel(field.value)}
            onPress={() => choose(row)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const NO_GROW = { flexGrow: 0 };
