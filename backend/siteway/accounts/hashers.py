from django.contrib.auth.hashers import Argon2PasswordHasher


class LowMemoryArgon2PasswordHasher(Argon2PasswordHasher):
    """Django's default takes 100 MiB for each concurrent sign-in. This takes 19 MiB and makes more passes instead."""

    memory_cost = 19 * 1024
    time_cost = 6
    parallelism = 1
