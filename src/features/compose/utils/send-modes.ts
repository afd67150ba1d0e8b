export const SEND_MODES = [
  { value: "together", icon: "group" },
  { value: "individual", icon: "private" }
] as const;
