import { CopyButton, List, Section } from './parts.js';

export function TestNumbers({ title, numbers }) {
  return (
    <Section title={title}>
      <List items={numbers}>
        {({ number, label }) => (
          <>
            <div>
              <strong>{number.replace(/\d{4}(?=\d)/g, '$& ')}</strong>
              <p>{label}</p>
            </div>
            <CopyButton text={number} />
          </>
        )}
      </List>
    </Section>
  );
}
