import { UserSchema } from '@field-reporting/domain/auth';
import { findSignedInUser, updateAccountUser } from '../../database/device-database';
import type { DeviceContext } from '../device-context';
import type { UserContext } from '../user-context';

/** Makes the user's mail follow the app's language. It makes no request when the server already has it. */
export async function sendLocale(
  { deviceDatabase, getLocale }: DeviceContext,
  { api }: UserContext,
  signal: AbortSignal,
): Promise<void> {
  const locale = getLocale();
  const storedUser = await findSignedInUser(deviceDatabase);
  if (!storedUser || storedUser.locale === locale) return;
  const user = await api.requestJson({
    method: 'PATCH',
    path: '/me',
    body: { locale },
    responseSchema: UserSchema,
    signal,
  });
  await updateAccountUser(deviceDatabase, user);
}
