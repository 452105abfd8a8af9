export const NOTHING_TO_PLAY_MESSAGE = "Nobody on this card has a line to run yet.";
