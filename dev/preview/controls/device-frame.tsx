import { type ReactElement, useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import type { DeviceModel } from './device-models';

/** The window space that the panel, the bezel and the margins take. */
const RESERVED_WIDTH = 440;
const RESERVED_HEIGHT = 56;

export type ColorScheme = 'light' | 'dark';

type DeviceFrameProps = {
  model: DeviceModel;
  colorScheme: ColorScheme;
  onAppLoad: (appWindow: Window) => void;
};

function applySafeArea(iframe: HTMLIFrameElement | null, model: DeviceModel): void {
  const style = iframe?.contentDocument?.documentElement?.style;
  style?.setProperty('--safe-area-top', `${model.topInset}px`);
  style?.setProperty('--safe-area-bottom', `${model.bottomInset}px`);
}

/** Runs the app in an iframe, which gives it the window dimensions of `model`. */
export function DeviceFrame({ model, colorScheme, onAppLoad }: DeviceFrameProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const { width, height } = useWindowDimensions();
  const scale = Math.min(
    1,
    (width - RESERVED_WIDTH) / model.width,
    (height - RESERVED_HEIGHT) / model.height,
  );

  useEffect(() => applySafeArea(iframeRef.current, model), [model]);

  function handleLoad(): void {
    const appWindow = iframeRef.current?.contentWindow;
    applySafeArea(iframeRef.current, model);
    if (appWindow) onAppLoad(appWindow);
  }

  return (
    <div className="device" style={{ width: model.width * scale, height: model.height * scale }}>
      <div
        className="device-screen"
        style={{
          width: model.width,
          height: model.height,
          borderRadius: model.cornerRadius,
          transform: `scale(${scale})`,
          colorScheme,
        }}
      >
        {/* oxlint-disable-next-line react/iframe-missing-sandbox -- The panel scripts this frame. */}
        <iframe ref={iframeRef} title="Ferrule" src={window.location.href} onLoad={handleLoad} />
        <div className="device-camera" style={{ height: model.topInset }} />
        {model.bottomInset > 0 && <div className="device-home-indicator" />}
      </div>
    </div>
  );
}
