import axios from 'axios';

export interface PostRequest {
  url: string;
  /** An object is sent as JSON, a string unchanged. */
  body: object | string;
  headers: Record<string, string>;
  timeoutMs: number;
}

export interface PostResponse {
  status: number;
  /** The parsed JSON, or the text of a body that is not JSON. */
  body: unknown;
}

/** Has no `cause`, because an axios error holds the request's headers and so its credentials. */
export class TransportError extends Error {
  readonly kind: 'timeout' | 'network';

  constructor(kind: TransportError['kind']) {
    super(`POST request received no response (kind: ${kind})`);
    this.name = 'TransportError';
    this.kind = kind;
  }
}

/** Resolves for every HTTP status. Rejects with a `TransportError` when no whole response arrives within `timeoutMs`. */
export async function postWithDeadline({
  url,
  body,
  headers,
  timeoutMs,
}: PostRequest): Promise<PostResponse> {
  // On iOS, axios's own `timeout` restarts whenever a byte arrives.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await axios.post<unknown>(url, body, {
      headers,
      signal: controller.signal,
      validateStatus: () => true,
      // React Native sends and stores cookies by default.
      withCredentials: false,
    });
    return {status: response.status, body: response.data};
  } catch {
    throw new TransportError(controller.signal.aborted ? 'timeout' : 'network');
  } finally {
    clearTimeout(timer);
  }
}
