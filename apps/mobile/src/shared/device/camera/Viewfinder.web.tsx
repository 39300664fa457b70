import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { decode, film, setTorch, snapshot } from './browser-camera';
import type { ViewfinderProps } from './lens';

const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

export function Viewfinder({ ref, style, torch, onCode, onReady, onFailure }: ViewfinderProps): ReactElement {
  const preview = useRef<HTMLVideoElement>(null);
  const [stream, setStream] = useState<MediaStream>();
  const decoding = onCode !== undefined;
  const ready = useEffectEvent(() => onReady?.());
  const failed = useEffectEvent(() => onFailure?.());
  const decoded = useEffectEvent((text: string) => onCode?.(text));

  useEffect(() => {
    const video = preview.current;
    if (!video) return;
    const mounted = new AbortController();
    film(video, mounted.signal)
      .then(async (started) => {
        setStream(started);
        ready();
        if (decoding) await decode(video, mounted.signal, (text) => decoded(text));
      })
      .catch(() => {
        if (!mounted.signal.aborted) failed();
      });
    return () => mounted.abort();
  }, [decoding]);

  useEffect(() => {
    if (!stream || !torch) return;
    setTorch(stream, true);
    return () => setTorch(stream, false);
  }, [stream, torch]);

  useImperativeHandle(ref, () => ({
    async capture() {
      if (!preview.current) throw new Error('The camera is closed.');
      return snapshot(preview.current);
    },
  }));

  return (
    <View style={style}>
      <video ref={preview} muted playsInline style={FILL} />
    </View>
  );
}
