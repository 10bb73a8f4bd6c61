export { formatCount } from "./count";
export { getInitials, getShortName } from "./name";
