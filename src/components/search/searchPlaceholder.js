export const SEARCH_PLACEHOLDER = "Places, dishes or cuisines";
