import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderWithProviders } from '../../../../tests/support/renderWithProviders';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { CompactText } from '../CompactText';
import { RowContent } from '../RowContent';
import { Tag } from '../Tag';

function setFontScale(fontScale: number, width = 320) {
  Dimensions.set({ window: { width, height: 568, scale: 2, fontScale } });
}

function queryInitials() {
  return screen.queryByText('MC', { includeHiddenElements: true });
}

const ROW = (
  <RowContent
    label="Maya Chen"
    leading={<Avatar name="Maya Chen" size="small" />}
    trailing={<Tag label="No post yet" />}
  />
);

it.each([
  ['body', 2],
  ['title', 1.5],
] as const)('limits the font scale of %s text to %d', async (variant, maxFontScale) => {
  await renderWithProviders(<AppText variant={variant}>Good ice</AppText>);

  expect(screen.getByText('Good ice')).toHaveProp('maxFontSizeMultiplier', maxFontScale);
});

it('limits the font scale to 1.3 inside CompactText', async () => {
  await renderWithProviders(<CompactText>{ROW}</CompactText>);

  expect(screen.getByText('Maya Chen')).toHaveProp('maxFontSizeMultiplier', 1.3);
});

it.each([
  [1, 280],
  [1.3, 390],
])('renders the avatar of a row at font scale %d and width %d', async (fontScale, width) => {
  setFontScale(fontScale, width);

  await renderWithProviders(ROW);

  expect(queryInitials()).toBeOnTheScreen();
});

it.each([
  [1.15, 320],
  [1.5, 480],
])('omits the avatar of a row at font scale %d and width %d', async (fontScale, width) => {
  setFontScale(fontScale, width);

  await renderWithProviders(ROW);

  expect(queryInitials()).toBeNull();
});

it('keeps the regular layout inside CompactText at font scale 2', async () => {
  setFontScale(2);

  await renderWithProviders(<CompactText>{ROW}</CompactText>);

  expect(queryInitials()).toBeOnTheScreen();
});

it.each([1, 2])('renders the trailing tag of a row once at font scale %d', async (fontScale) => {
  setFontScale(fontScale);

  await renderWithProviders(ROW);

  expect(screen.getAllByText('No post yet')).toHaveLength(1);
});
