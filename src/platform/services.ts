import type { AlertServices } from './alerts';
import type { CaptureServices } from './capture';
import type { CoreServices } from './core';
import type { RealtimeServices } from './realtime';
import type { SignInServices } from './signIn';

/** Everything that the app needs from the device. The entry point supplies it. */
export type Services = CoreServices &
  SignInServices &
  CaptureServices &
  AlertServices &
  RealtimeServices;
