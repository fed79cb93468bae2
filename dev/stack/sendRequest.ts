/** `fetch`, but it rejects on an error status. */
export async function sendRequest(url: string, request: RequestInit): Promise<Response> {
  const response = await fetch(url, request);
  if (response.ok) return response;
  throw new Error(`${request.method} ${url} returned ${response.status}: ${await response.text()}`);
}
