/** Colors of marks on the map that are the same in both themes. */
export const MAP_MARK_COLORS = { outline: '#FFFFFF', userPosition: '#2F7BE0' };
