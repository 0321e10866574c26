/** Plays one recording at a time, and stops when the screen or the app loses focus. */
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useDevice } from '../context/DependencyContext';
import { loadClipPlayer } from '../services/soundClipService';
import type { AudioPlayer } from '../types/device';
import type { SoundRecording } from '../types/media';
import { useIsAppActive } from './useIsAppActive';

export type PlaybackStatus = 'loading' | 'playing' | 'paused' | 'failed';

interface Playback {
  recordingId: string;
  status: PlaybackStatus;
}

interface SoundPlayback {
  playback: Playback | null;
  /** Plays, pauses, resumes, or cancels loading. */
  togglePlayback: (recording: SoundRecording) => void;
}

export function useSoundPlayback(): SoundPlayback {
  const device = useDevice();
  const isAppActive = useIsAppActive();
  const [playback, setPlayback] = useState<Playback | null>(null);
  const playerRef = useRef<AudioPlayer | null>(null);
  const loadControllerRef = useRef<AbortController | null>(null);

  const stopPlayback = useCallback(() => {
    loadControllerRef.current?.abort();
    playerRef.current?.release();
    playerRef.current = null;
    setPlayback(null);
  }, []);
  useFocusEffect(useCallback(() => stopPlayback, [stopPlayback]));
  useEffect(() => {
    if (!isAppActive) {
      stopPlayback();
    }
  }, [isAppActive, stopPlayback]);

  function startPlayer(player: AudioPlayer, recordingId: string): void {
    setPlayback({ recordingId, status: 'playing' });
    player.play(() => {
      if (playerRef.current === player) {
        stopPlayback();
      }
    });
  }

  async function loadRecording(recording: SoundRecording): Promise<void> {
    stopPlayback();
    loadControllerRef.current = new AbortController();
    const { signal } = loadControllerRef.current;
    setPlayback({ recordingId: recording.id, status: 'loading' });
    const player = await loadClipPlayer(device, recording, signal).catch(
      () => null,
    );
    if (signal.aborted) {
      player?.release();
    } else if (player) {
      playerRef.current = player;
      startPlayer(player, recording.id);
    } else {
      setPlayback({ recordingId: recording.id, status: 'failed' });
    }
  }

  function togglePlayback(recording: SoundRecording): void {
    const player = playerRef.current;
    const status =
      playback?.recordingId === recording.id ? playback.status : null;
    if (status === 'loading') {
      stopPlayback();
    } else if (player && status === 'playing') {
      player.pause();
      setPlayback({ recordingId: recording.id, status: 'paused' });
    } else if (player && status === 'paused') {
      startPlayer(player, recording.id);
    } else {
      loadRecording(recording);
    }
  }

  return { playback, togglePlayback };
}
