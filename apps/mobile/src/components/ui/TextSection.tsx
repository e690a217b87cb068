import { Section } from './Section';
import { Text } from './Text';

/** A user's text under a heading. Renders nothing for an empty `text`. */
export function TextSection({ title, text }: { title: string; text: string | null }) {
  if (!text) return null;
  return (
    <Section title={title}>
      <Text selectable>{text}</Text>
    </Section>
  );
}
