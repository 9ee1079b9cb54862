import { createFocusCompletion } from './focusCompletion';

test('a check whose write fails logs the error and resolves', async () => {
  const error = new Error('disk I/O error');
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});

  await createFocusCompletion({ write: () => Promise.reject(error) }).check();

  expect(logError).toHaveBeenCalledWith('Focus sessions were not checked', error);
});
