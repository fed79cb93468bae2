import { format } from 'date-fns/format';
import { type ReactElement, useSyncExternalStore } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { systemClock } from '@/lib/device/systemClock';

const INDICATORS_SVG = `
  <path d="M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3zM33 12l-3-3a4 4 0 0 1 6 0z"/>
  <g fill="none" stroke="black">
    <path d="M25.5 4.5a10.6 10.6 0 0 1 15 0M28.2 7.2a6.8 6.8 0 0 1 9.6 0" stroke-width="2"/>
    <rect x="48.5" y="0.5" width="23" height="11" rx="3.5" opacity="0.5"/>
  </g>
  <rect x="50" y="2" width="20" height="8" rx="2"/>`;

interface SystemBarsProps {
  width: number;
  insets: EdgeInsets;
}

/** The status bar and home indicator. They are masks, so that they contrast with any screen. */
export function SystemBars({ width, insets }: SystemBarsProps): ReactElement {
  const time = useSyncExternalStore(systemClock.subscribe, () => format(Date.now(), 'h:mm'));
  const centerY = Math.round(insets.top * 0.55);
  const marginX = Math.round(insets.top * 0.6);
  const statusBarSvg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${insets.top}">
      <text x="${insets.top}" y="${centerY + 5}" font-family="Helvetica, Arial, sans-serif" font-size="15" font-weight="600">${time}</text>
      <g transform="translate(${width - marginX - 72} ${centerY - 6})">${INDICATORS_SVG}</g>
    </svg>`;
  const maskImage = `url("data:image/svg+xml,${encodeURIComponent(statusBarSvg)}")`;

  return (
    <>
      <div className="status-bar" style={{ height: insets.top, maskImage }} />
      {insets.bottom > 0 && <div className="home-indicator" />}
    </>
  );
}
