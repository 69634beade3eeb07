export default function HouseholdSection() {
  return null;
}
