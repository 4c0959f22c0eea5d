import type { ComponentType } from 'react';

import type { PhonePlatform } from '../../domain/deviceSnapshot';
import type { Measurements, Verdict } from '../../domain/testResult';
import type { AudioRoute } from '../../services/audioService';
import type { Services } from '../../services/services';
import type { NoticeProps } from '../../ui/Notice';

/** What survives a pause. A retry starts a new attempt. */
export type AttemptProgress = {
  getActiveMs: () => number;
  getMeasurements: () => Measurements;
  setMeasurements: (measurements: Measurements) => void;
};

export type RouteWarning = { notice: NoticeProps; isBlocking: boolean };

/**
 * A live action holds hardware only while it is mounted. The runner unmounts it on every exit
 * path, a pause included, so effect cleanup is the one place that releases hardware.
 */
export type LiveActionProps = {
  progress: AttemptProgress;
  routeWarning: RouteWarning | null;
  hasNote: boolean;
  onVerdict: (verdict: Verdict) => void;
  onError: () => void;
  onSkip: () => void;
  onPause: () => void;
  onEditNote: () => void;
};

export type HardwareTest = {
  LiveAction: ComponentType<LiveActionProps>;
  instruction: { title: string; body: string };
  /** Something to know before tapping Start. */
  getStartNotice?: (platform: PhonePlatform) => NoticeProps | null;
  /** Checked before and during the live action; a blocking warning prevents it. */
  getRouteWarning?: (route: AudioRoute) => RouteWarning | null;
  /** For hardware that some phones lack. */
  requirement?: { isMet: (services: Services) => Promise<boolean>; missingMessage: string };
  describeFailure: (verdict: Verdict) => string;
  /** What to rule out before trusting a failure. */
  failureHint: string;
  /** Added to the hint when a failure may only mean that the system hides the hardware. */
  getUnsupportedHint?: (platform: PhonePlatform) => string | null;
  /** Decides a skip that follows partial answers; `null` leaves it a plain skip. */
  getPartialVerdict?: (measurements: Measurements) => Verdict | null;
  errorHint?: string;
  isFullScreen?: boolean;
  /** Haptic feedback could be mistaken for the test's own vibration, or be recorded. */
  suppressesHaptics?: boolean;
};
