/** The user's wording for each error code of the server and of the phone. */
const ERROR_MESSAGES: Record<string, string> = {
  network_error: 'Putlog could not reach the server.',
  database_unavailable: 'The server is having trouble. Putlog will keep trying.',
  session_expired: 'Enter your password again to keep sending.',
  password_change_required: 'Choose a new password to keep sending.',
  too_many_attempts: 'Too many tries. Wait 5 minutes, then try again.',
  device_error: 'This phone could not read or save the data. Free up some space and try again.',
  file_missing: 'The record is saved, but a photo or signature is no longer on this phone.',
  confirmation_expired: 'This waited too long to send. Retry only if it is still needed.',
  forbidden: 'Your account is not allowed to do this. Ask your supervisor.',
  not_found: 'This is not on the project, or is not available for your account.',
  validation_failed: 'The server could not accept one of the values. Check them and send it again.',
  unknown_reference: 'It refers to something that is not on the project. Edit it and pick another.',
  invalid_transition: 'This has moved on since you opened it, so that step no longer applies.',
  record_immutable: 'This is already signed or closed, and can no longer be changed.',
  conflict: 'Someone else changed this while you were working on it.',
  duplicate_key: 'Someone else created this first.',
  request_entity_too_large: 'This is too large to send.',
  unsupported_media: 'A file attached to this is not a JPEG, PNG or PDF.',
};

export function getErrorMessage(code: string, overrides?: Record<string, string>): string {
  return overrides?.[code] ?? ERROR_MESSAGES[code] ?? 'The server could not handle this.';
}
