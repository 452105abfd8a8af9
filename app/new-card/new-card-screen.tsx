export { NotFoundScreen as NewCardScreen } from "@/app/navigation/not-found-screen";
