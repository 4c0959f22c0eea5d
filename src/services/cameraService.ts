import type { ComponentType } from 'react';

export type CameraFacing = 'back' | 'front';

export type CameraCapabilities = {
  hasBackCamera: boolean;
  hasFrontCamera: boolean;
  hasTorch: boolean;
};

export type CameraPreviewProps = {
  facing: CameraFacing;
  isTorchOn: boolean;
  /** Fires at least once after mounting; iOS does not repeat it after a change of `facing`. */
  onReady: () => void;
  onError: (error: Error) => void;
};

export type CameraService = {
  /** Shows no permission prompt. Rejects when the capabilities cannot be read. */
  getCapabilities: () => Promise<CameraCapabilities>;
  /** Fills its parent. Mount one at a time, and only after the camera permission is granted. */
  Preview: ComponentType<CameraPreviewProps>;
};
