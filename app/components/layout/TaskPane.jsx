export default function TaskPane({ children }) {
  return children;
}
