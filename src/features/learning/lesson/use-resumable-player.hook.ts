import { useEffect, useEffectEvent, useRef } from 'react';
import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';

const TIME_UPDATE_INTERVAL_SEC = 1;
const REPORT_INTERVAL_SEC = 5;
// A video that stopped this close to its end starts from the beginning.
const END_MARGIN_SEC = 2;

export interface PlaybackSource {
  url: string;
  positionSec: number;
}

function seekToSavedPosition(player: VideoPlayer, positionSec: number): void {
  const isAtEnd = player.duration > 0 && positionSec >= player.duration - END_MARGIN_SEC;
  if (!isAtEnd) player.currentTime = positionSec;
}

/** Creates a player at the saved position. It reports the position as it plays or seeks, on pause and on unmount. */
export function useResumablePlayer(
  source: PlaybackSource,
  onPositionChange: (positionSec: number) => void,
): VideoPlayer {
  const player = useVideoPlayer(source.url, (createdPlayer) => {
    createdPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
  });
  const hasResumedRef = useRef(false);
  // The native player is released on unmount, and cannot be read then.
  const positionSecRef = useRef(source.positionSec);
  const reportedSecRef = useRef(source.positionSec);

  function reportPosition(minChangeSec = 1): void {
    if (Math.abs(positionSecRef.current - reportedSecRef.current) < minChangeSec) return;
    reportedSecRef.current = positionSecRef.current;
    onPositionChange(positionSecRef.current);
  }

  function trackPosition(currentTime: number, minChangeSec?: number): void {
    // Until then the player is at 0, which must not replace the saved position.
    if (!hasResumedRef.current) return;
    positionSecRef.current = Math.floor(currentTime);
    reportPosition(minChangeSec);
  }

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status !== 'readyToPlay' || hasResumedRef.current) return;
    seekToSavedPosition(player, source.positionSec);
    hasResumedRef.current = true;
  });
  useEventListener(player, 'timeUpdate', ({ currentTime }) => trackPosition(currentTime, REPORT_INTERVAL_SEC));
  useEventListener(player, 'playingChange', () => trackPosition(player.currentTime));

  const reportFinalPosition = useEffectEvent(() => reportPosition());
  useEffect(() => () => reportFinalPosition(), []);

  return player;
}
