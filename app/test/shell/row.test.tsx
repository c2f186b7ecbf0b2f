import { expect, it } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Row } from '../../src/ui/Row';

it.each([1, 2])('speaks the words of a row in the order shown, with text at %d times its size', async (fontScale) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  await render(<Row label="Lisbon" detail="May 2024" value="20 photos" onPress={() => {}} />);
  const shown = screen.getAllByText(/./).map(({ props }) => props.children);
  expect(screen.getByRole('button').props.accessibilityLabel).toBe(shown.join(', '));
});
