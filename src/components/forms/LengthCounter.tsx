import { getTextLength } from '../../utils/textLength';
import { Text } from '../ui/Text';

export function LengthCounter({ text, maximumLength }: { text: string; maximumLength: number }) {
  const length = getTextLength(text);

  return (
    <Text variant="small" color={length > maximumLength ? 'danger' : 'textMuted'}>
      {`${length.toLocaleString('en-US')} / ${maximumLength.toLocaleString('en-US')}`}
    </Text>
  );
}
