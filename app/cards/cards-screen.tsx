export { NotFoundScreen as CardsScreen } from "@/app/navigation/not-found-screen";
