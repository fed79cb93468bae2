import { screen, waitFor } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { renderWithProviders } from '../../../../tests/support/renderWithProviders';
import { Field } from '../Field';
import { FormScreen } from '../FormScreen';

function buildForm(submitCount: number) {
  return (
    <FormScreen submitCount={submitCount}>
      <Field label="Rink" />
      <Field label="Position" errorMessage="Choose a position." />
      <Field label="Age" errorMessage="Confirm your age." />
    </FormScreen>
  );
}

it('scrolls to the topmost invalid field on a submit', async () => {
  const fieldTops = [300, 900];
  jest
    .spyOn(View.prototype, 'measureLayout')
    .mockImplementation((_content, onSuccess) => onSuccess(0, fieldTops.shift()));
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');
  await renderWithProviders(buildForm(0));

  await screen.rerenderAsync(buildForm(1));

  await waitFor(() => expect(scrollTo.mock.calls).toEqual([[{ y: 300, animated: false }]]));
});
