function simplifyName(name: string): string {
  // Phone keyboards replace a straight apostrophe with a curly one.
  return name.normalize('NFKC').toLowerCase().replace(/’/g, "'").replace(/\s+/g, ' ').trim();
}

/** Whether `typedName` confirms the deletion of the shop named `shopName`. Case and spacing are ignored. */
export function isSameShopName(typedName: string, shopName: string): boolean {
  return simplifyName(typedName) === simplifyName(shopName);
}
