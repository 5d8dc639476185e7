export function DeliveryFormScreen(): null {
  return null;
}
