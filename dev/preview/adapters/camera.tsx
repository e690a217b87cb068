import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import { RECORDING_BITS_PER_SECOND } from '@/device/mediaSettings';
import type { CameraAdapter, CameraRecorderProps } from '@/device/types/camera';

import { queryPermission } from './permissions';
import { createLocalVideo } from './videoPicker';

function openStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: { width: 1280, height: 720 } });
}

function closeStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

function recordBlob(recorder: MediaRecorder, maxDurationSec: number): Promise<Blob> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => recorder.stop(), maxDurationSec * 1000);
    recorder.ondataavailable = ({ data }) => {
      clearTimeout(timer);
      resolve(data);
    };
    recorder.start();
  });
}

function CameraRecorder({ ref, onReady, onError }: CameraRecorderProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const recorderRef = useRef<MediaRecorder>(null);

  const attachStream = useEffectEvent((stream: MediaStream) => {
    if (videoRef.current === null) return closeStream(stream);
    videoRef.current.srcObject = stream;
    recorderRef.current = new MediaRecorder(stream, {
      videoBitsPerSecond: RECORDING_BITS_PER_SECOND,
    });
    onReady();
  });
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    openStream().then(attachStream, reportError);
    return () => {
      if (recorderRef.current) closeStream(recorderRef.current.stream);
    };
  }, []);

  useImperativeHandle(ref, () => ({
    async recordVideo(maxDurationSec) {
      if (recorderRef.current === null) return null;
      const blob = await recordBlob(recorderRef.current, maxDurationSec);
      return blob.size === 0 ? null : createLocalVideo(blob);
    },
    stopRecording: () => recorderRef.current?.stop(),
  }));

  return (
    <video ref={videoRef} autoPlay muted style={{ flex: 1, minHeight: 0, objectFit: 'cover' }} />
  );
}

export const camera: CameraAdapter = {
  getPermission: () => queryPermission('camera'),

  async requestPermission() {
    try {
      closeStream(await openStream());
      return 'granted';
    } catch (error) {
      // A missing or busy webcam is not a denial: the recorder reports it, as on a phone.
      return error instanceof DOMException && error.name === 'NotAllowedError'
        ? 'blocked'
        : 'granted';
    }
  },

  Recorder: CameraRecorder,
};
