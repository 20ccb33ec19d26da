export {default as BrandHero} from './components/BrandHero';
