/** Returns the server's URL without a trailing slash. Only a development build may use `http`. */
export function parseApiUrl(value: string | undefined, isReleaseBuild: boolean): string {
  const pattern = isReleaseBuild ? /^https:\/\/[^\s/]\S*$/ : /^https?:\/\/[^\s/]\S*$/;
  if (!value || !pattern.test(value)) {
    const expected = isReleaseBuild ? 'an https URL in a release build' : 'an http or https URL';
    throw new Error(`EXPO_PUBLIC_API_URL must be ${expected}, but is ${JSON.stringify(value)}`);
  }
  return value.replace(/\/+$/, '');
}
