import { createTextSchema } from '@onhand/core/validation/text';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import * as z from 'zod';

import { ApiError } from '@/lib/api/errors';
import { useAppForm } from '@/lib/form/use-app-form';
import { useLeaveGuard } from '@/lib/form/use-leave-guard';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';

import { fillField, pressControl, renderApp } from '../support/render-app';

const schema = z.object({
  jobs: z.array(z.object({ title: createTextSchema({ minLength: 1, maxLength: 10 }) })),
});
const saveJobs = jest.fn();

function FormRoute() {
  const { form, submit, hasChanges, errorBanner } = useAppForm({
    schema,
    defaultValues: { jobs: [{ title: '' }] },
    async onSubmit(output) {
      await saveJobs(output);
      allowLeave();
      router.back();
    },
  });
  const { allowLeave } = useLeaveGuard(hasChanges);
  return (
    <Screen title="Jobs" backFallback="/" footer={<Button label="Save" onPress={submit} />}>
      <form.AppField name="jobs[0].title">
        {(field) => <field.TextField label="Title" />}
      </form.AppField>
      {errorBanner}
    </Screen>
  );
}

async function openForm(title: string) {
  const app = await renderApp({ extraRoutes: { form: FormRoute } });
  await act(async () => router.push('/form'));
  await fillField('Title', title);
  return app;
}

function rejectNextSave(path: string) {
  const fields = { [path]: { code: 'duplicate' as const } };
  saveJobs.mockRejectedValueOnce(new ApiError('validation_failed', { fields }));
}

beforeEach(() => saveJobs.mockReset());

describe('useAppForm', () => {
  test("submits the schema's output", async () => {
    await openForm('  Waiter ');
    await pressControl('Save');
    expect(saveJobs).toHaveBeenCalledWith({ jobs: [{ title: 'Waiter' }] });
  });

  test('shows a schema error at its field until it is corrected', async () => {
    await openForm('Head waiter');
    await pressControl('Save');
    expect(screen.getByHintText('Use at most 10 characters.')).toHaveDisplayValue('Head waiter');
    await fillField('Title', 'Waiter');
    expect(screen.queryByText('Use at most 10 characters.')).toBeNull();
  });

  test('shows a server error at its field and keeps the typed text', async () => {
    rejectNextSave('jobs.0.title');
    await openForm('Waiter');
    await pressControl('Save');
    expect(screen.getByHintText('This is already in the list.')).toHaveDisplayValue('Waiter');
  });

  test('shows a server error that matches no field', async () => {
    rejectNextSave('jobs.0.id');
    await openForm('Waiter');
    await pressControl('Save');
    expect(screen.getByText('This is already in the list.')).toBeOnTheScreen();
  });

  test('can be resubmitted unchanged after a server error', async () => {
    rejectNextSave('jobs.0.title');
    await openForm('Waiter');
    await pressControl('Save');
    await pressControl('Save');
    expect(saveJobs).toHaveBeenCalledTimes(2);
  });
});

describe('useLeaveGuard', () => {
  test.each([
    ['Keep editing', '/form'],
    ['Discard', '/'],
  ])('"%s" ends on %s', async (choice, expectedPath) => {
    const app = await openForm('Waiter');
    await pressControl('Back');
    await pressControl(choice);
    expect(app.getPathname()).toBe(expectedPath);
  });

  test('does not ask when nothing changed', async () => {
    const app = await openForm('');
    await pressControl('Back');
    expect(app.getPathname()).toBe('/');
  });

  test('does not ask after a save', async () => {
    const app = await openForm('Waiter');
    await pressControl('Save');
    expect(app.getPathname()).toBe('/');
  });
});
