/** Milliseconds. Reanimated skips every animation when the system asks for reduced motion. */
export const durations = {short: 160, medium: 240, long: 320};

export const pressSpring = {damping: 22, stiffness: 420, mass: 0.6};
