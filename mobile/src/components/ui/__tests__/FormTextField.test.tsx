import { fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { FormTextField } from '../FormTextField';

function TitleForm({ errors }) {
  const { control } = useForm({ defaultValues: { title: '' }, errors });
  return <FormTextField control={control} name="title" label="Title" limit={{ min: 1, max: 5 }} />;
}

function typeTitle(text) {
  fireEvent.changeText(screen.getByLabelText('Title'), text);
}

it('counts an emoji as one character', () => {
  render(<TitleForm />);

  typeTitle('Go 🎲');

  expect(screen.getByText('4/5')).toBeOnTheScreen();
});

it('keeps what is typed past the limit', () => {
  render(<TitleForm />);

  typeTitle('Board games');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Board games');
});

it("shows the field's error", async () => {
  render(<TitleForm errors={{ title: { type: 'server', message: 'Give it a title' } }} />);

  expect(await screen.findByText('Give it a title')).toBeOnTheScreen();
});
