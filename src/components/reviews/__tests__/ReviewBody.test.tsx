import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../tests/support/interactions';
import { renderWithProviders } from '../../../../tests/support/renderWithProviders';
import { ReviewBody } from '../ReviewBody';

const LONG_TEXT = 'a'.repeat(1000);

it('limits a long text to six lines until Read more is pressed', async () => {
  await renderWithProviders(<ReviewBody text={LONG_TEXT} />);
  expect(screen.getByText(LONG_TEXT)).toHaveProp('numberOfLines', 6);

  await pressButton('Read more');

  expect(screen.getByText(LONG_TEXT).props.numberOfLines).toBeUndefined();
});

it('offers no Read more for a short text', async () => {
  await renderWithProviders(<ReviewBody text="Fast ice and a warm lobby." />);

  expect(screen.queryByRole('button', { name: 'Read more' })).toBeNull();
});
