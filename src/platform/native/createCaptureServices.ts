import type { CaptureServices } from '../capture';

export function createCaptureServices(): CaptureServices {
  return {};
}
