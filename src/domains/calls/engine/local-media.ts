import { getAdapters } from '@/infrastructure/adapters/adapters';
import type { CameraFacing, MediaTrack, TrackKind, TrackSource } from '@/infrastructure/adapters/call-media';
import { createTaskQueue } from './task-queue';

/** Owns the microphone and the camera during one call. A device that opens after `close()` is released at once. */
export class LocalMedia {
  private readonly sources: Record<TrackKind, TrackSource | null> = { audio: null, video: null };
  private readonly enqueueTask = createTaskQueue();
  private readonly onCameraChange: (camera: TrackSource | null) => void;
  private isMuted = false;
  private isClosed = false;

  constructor(onCameraChange: (camera: TrackSource | null) => void) {
    this.onCameraChange = onCameraChange;
  }

  getTrack(kind: TrackKind): MediaTrack | null {
    return this.sources[kind]?.track ?? null;
  }

  getState(): { isMuted: boolean; isCameraOn: boolean } {
    return { isMuted: this.isMuted, isCameraOn: this.sources.video !== null };
  }

  async openMicrophone(): Promise<void> {
    this.storeSource('audio', await getAdapters().callMedia.openMicrophone());
    this.setMuted(this.isMuted);
  }

  setMuted(isMuted: boolean): void {
    this.isMuted = isMuted;
    if (this.sources.audio) this.sources.audio.track.enabled = !isMuted;
  }

  /** A `facing` of null turns the camera off. Most phones cannot open two cameras, so the current one closes first. */
  setCamera(facing: CameraFacing | null): Promise<void> {
    return this.enqueueTask(async () => {
      this.closeCamera();
      if (!facing || this.isClosed) return;
      this.storeSource('video', await getAdapters().callMedia.openCamera(facing));
      this.onCameraChange(this.sources.video);
    });
  }

  close(): void {
    this.isClosed = true;
    for (const kind of ['audio', 'video'] as const) {
      this.sources[kind]?.release();
      this.sources[kind] = null;
    }
  }

  private storeSource(kind: TrackKind, source: TrackSource): void {
    if (this.isClosed) source.release();
    else this.sources[kind] = source;
  }

  private closeCamera(): void {
    const camera = this.sources.video;
    if (!camera) return;
    this.sources.video = null;
    this.onCameraChange(null);
    camera.release();
  }
}
