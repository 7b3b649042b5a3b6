/** Summarizes a response as its status and error code, such as `409 revision_conflict`. */
export function describeRefusal(response) {
  return `${response.statusCode} ${response.json().error?.code}`;
}
