// Each has the maximum length that the server accepts.

export const LONG_BIKE_NAME = 'Specialized S-Works Tarmac SL8 Dura-Ace Di2 Team Replica 56c';
export const LONG_BIKE_NICKNAME = 'The fast one that only comes out in June';
