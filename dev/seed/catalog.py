from catalog.models import CatalogBook

# Title, author, page count, genre.
BOOKS = [
    ("Middlemarch", "George Eliot", 880, "Classics"),
    ("A Room with a View", "E. M. Forster", 220, "Romance"),
    ("Jane Eyre", "Charlotte Brontë", 520, "Classics"),
    ("Moby-Dick", "Herman Melville", 635, "Adventure"),
    ("The Odyssey", "Homer", 541, "Poetry"),
    ("The Picture of Dorian Gray", "Oscar Wilde", 300, "Gothic"),
    ("Don Quixote", "Miguel de Cervantes", 992, "Classics"),
    ("Dracula", "Bram Stoker", 418, "Gothic"),
    ("Walden", "Henry David Thoreau", 352, "Philosophy"),
    ("Anna Karenina", "Leo Tolstoy", 864, "Classics"),
    ("The Count of Monte Cristo", "Alexandre Dumas", 1276, "Adventure"),
    ("Mrs Dalloway", "Virginia Woolf", 194, "Classics"),
    ("The Age of Innocence", "Edith Wharton", 332, "Romance"),
    ("The Moonstone", "Wilkie Collins", 528, "Mystery"),
    ("Leaves of Grass", "Walt Whitman", 176, "Poetry"),
    ("Kokoro", "Natsume Sōseki", 248, "Classics"),
    ("The Secret Garden", "Frances Hodgson Burnett", 288, "Children"),
    ("Pride and Prejudice", "Jane Austen", 432, "Romance"),
    ("Persuasion", "Jane Austen", 272, "Romance"),
    ("Emma", "Jane Austen", 474, "Romance"),
    ("Frankenstein", "Mary Shelley", 280, "Gothic"),
    ("Wuthering Heights", "Emily Brontë", 416, "Gothic"),
    ("The Time Machine", "H. G. Wells", 118, "Science fiction"),
    ("The War of the Worlds", "H. G. Wells", 192, "Science fiction"),
    ("Silas Marner", "George Eliot", 240, "Classics"),
    ("Meditations", "Marcus Aurelius", 254, "Philosophy"),
    ("The Hound of the Baskervilles", "Arthur Conan Doyle", 256, "Mystery"),
    ("Great Expectations", "Charles Dickens", 544, "Classics"),
    ("Treasure Island", "Robert Louis Stevenson", 240, "Adventure"),
    ("My Ántonia", "Willa Cather", 232, "Classics"),
    ("Ulysses", "James Joyce", 732, "Classics"),
    ("Crime and Punishment", "Fyodor Dostoevsky", 671, "Classics"),
    ("Les Misérables", "Victor Hugo", 1463, "Classics"),
    ("North and South", "Elizabeth Gaskell", 521, "Romance"),
    ("The Voyage of the Beagle", "Charles Darwin", 448, "Science"),
    ("Passing", "Nella Larsen", 160, "Classics"),
]


def seed_catalog() -> None:
    for title, author, page_count, genre in BOOKS:
        CatalogBook.objects.create(
            title=title, authors=[author], page_count=page_count, genre=genre, is_listed=True
        )
