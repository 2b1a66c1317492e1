import type { Gender } from '../demo-candidate';

export const FIRST_NAMES: Record<Gender, string[]> = {
  feminine: `Adèle Agathe Aïcha Aïssatou Alice Amandine Ambre Amel Aminata Ana Anaïs Anjali Assia
    Aurélie Awa Ayşe Beatriz Camille Capucine Carla Céline Charlotte Chiara Chloé Clara Daniela
    Dounia Elif Élise Élodie Emma Eva Fanny Fanta Fatou Gaëlle Giulia Hawa Imane Inès Ioana Jade
    Jeanne Julie Justine Kasia Kenza Laura Léa Leïla Lina Linh Louise Lucía Lucie Maëlle Maïwenn
    Manon Margaux Mariam Marion Mathilde Mei Mélissa Myriam Nadia Nathalie Noémie Nour Océane Olena
    Pauline Priya Romane Salomé Samira Sandrine Sarah Sofia Solène Valérie Yasmine Zoé`.split(
    /\s+/,
  ),
  masculine: `Abdoulaye Adam Adrien Alexandre Amadou Amine Andrei Antoine Arjun Arthur Axel Bakary
    Baptiste Bastien Bilal Bruno Cédric Clément David Diego Dylan Élie Emre Enzo Erwan Étienne
    Florian Gabriel Guillaume Hamza Hugo Ibrahim Idriss Ilyes Ismaël Jean-Marc João Jordan Jules
    Julien Karim Kévin Kofi Laurent Léo Loïc Louis Luca Lucas Łukasz Malik Mamadou Marco Mathis
    Maxime Mehdi Minh Mohamed Moussa Nassim Nathan Nicolas Noé Olivier Omar Pablo Paul Quentin
    Rayan Rémi Romain Samuel Sékou Simon Sofiane Thomas Tiago Valentin Wei Yanis Yann Youssef`.split(
    /\s+/,
  ),
};
