import { useEffect, useRef, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

import type { Coordinate } from "./device-services";

const MOVE_DURATION_MS = 1200;

/** Interpolates towards `target`. The Google Maps marker on iOS has no animation of its own. */
export function useAnimatedCoordinate(target: Coordinate): Coordinate {
  const { latitude, longitude } = target;
  const isMotionReduced = useReducedMotion();
  const [coordinate, setCoordinate] = useState({ latitude, longitude });
  const coordinateRef = useRef(coordinate);

  useEffect(() => {
    const origin = coordinateRef.current;
    if (isMotionReduced || (origin.latitude === latitude && origin.longitude === longitude)) return;
    const startedAtMs = performance.now();
    let frameId = requestAnimationFrame(function drawFrame() {
      const progress = Math.min(1, (performance.now() - startedAtMs) / MOVE_DURATION_MS);
      coordinateRef.current = {
        latitude: origin.latitude + (latitude - origin.latitude) * progress,
        longitude: origin.longitude + (longitude - origin.longitude) * progress,
      };
      setCoordinate(coordinateRef.current);
      if (progress < 1) frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [latitude, longitude, isMotionReduced]);

  return isMotionReduced ? { latitude, longitude } : coordinate;
}
