/** The app's one axios instance: no cookies, and a timeout over the whole request. */
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

export const axiosInstance = axios.create({ withCredentials: false });

export class RequestTimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`request exceeded timeoutMs of ${timeoutMs}`);
    this.name = 'RequestTimeoutError';
  }
}

/** axios's own `timeout` is an idle timer on iOS, so a slow response would never expire. */
export async function sendRequest(
  request: AxiosRequestConfig,
  timeoutMs: number,
): Promise<AxiosResponse<unknown>> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await axiosInstance.request({
      ...request,
      signal: controller.signal,
    });
  } catch (error) {
    throw controller.signal.aborted
      ? new RequestTimeoutError(timeoutMs)
      : error;
  } finally {
    clearTimeout(timer);
  }
}
