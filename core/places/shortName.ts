const WHEREABOUTS = / (\(|(am|an|auf|bei|im|in|ob|unter) ).*/;

/** A place as its neighbours call it: "Golling" for "Golling an der Salzach". */
export const shortName = (name: string): string => name.replace(WHEREABOUTS, '');
